-- Drizzle cannot declare UNLOGGED tables. Both hold short-lived data that is not worth a WAL flush
-- on each request; PostgreSQL empties them after a crash or a failover.
ALTER TABLE "rate_limits" SET UNLOGGED;--> statement-breakpoint
-- @socket.io/postgres-adapter passes events that are too large for NOTIFY through this table.
CREATE UNLOGGED TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"payload" bytea NOT NULL
);
