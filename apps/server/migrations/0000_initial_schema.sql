CREATE TYPE "public"."language" AS ENUM('en', 'ko');--> statement-breakpoint
CREATE TYPE "public"."planet" AS ENUM('earth', 'mars', 'jupiter', 'saturn', 'interstellar');--> statement-breakpoint
CREATE TYPE "public"."moon_phase" AS ENUM('new', 'waxing_crescent', 'first_quarter', 'waxing_gibbous', 'full', 'waning_gibbous', 'last_quarter', 'waning_crescent');--> statement-breakpoint
CREATE TYPE "public"."visibility" AS ENUM('private', 'friends', 'public');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('first_observation', 'comment', 'friend_request');--> statement-breakpoint
CREATE TYPE "public"."friendship_status" AS ENUM('pending', 'accepted', 'declined');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('abuse', 'spam', 'personal_info', 'other');--> statement-breakpoint
CREATE TYPE "public"."review_action" AS ENUM('restore', 'remove', 'ban', 'unban');--> statement-breakpoint
CREATE TYPE "public"."review_target_type" AS ENUM('log', 'comment', 'traveler');--> statement-breakpoint
CREATE TABLE "reserved_codes" (
	"code" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"traveler_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "travelers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"recovery_hash" text NOT NULL,
	"nickname" text,
	"language" "language" NOT NULL,
	"planet" "planet" DEFAULT 'earth' NOT NULL,
	"log_count_at_planet" integer DEFAULT 0 NOT NULL,
	"total_log_count" integer DEFAULT 0 NOT NULL,
	"banned_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "travelers_code_unique" UNIQUE("code"),
	CONSTRAINT "travelers_recovery_hash_unique" UNIQUE("recovery_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "recovery_failures" (
	"client_address" text PRIMARY KEY NOT NULL,
	"failure_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"log_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"is_friends_only" boolean DEFAULT false NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	"restored_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"log_id" uuid NOT NULL,
	"traveler_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "likes_log_id_traveler_id_pk" PRIMARY KEY("log_id","traveler_id")
);
--> statement-breakpoint
CREATE TABLE "logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"search_text" text NOT NULL,
	"visibility" "visibility" NOT NULL,
	"has_been_friends_only" boolean DEFAULT false NOT NULL,
	"moon_phase" "moon_phase" NOT NULL,
	"moon_age" double precision NOT NULL,
	"region" text NOT NULL,
	"photo_id" uuid,
	"photo_description" text,
	"photo_aspect_ratio" double precision,
	"music_url" text,
	"written_at" timestamp (3) with time zone NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"written_date" date NOT NULL,
	"published_at" timestamp (3) with time zone,
	"observed_at" timestamp (3) with time zone,
	"first_observer_id" uuid,
	"first_observer_code" text,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	"restored_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"aspect_ratio" double precision NOT NULL,
	"is_attached" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saves" (
	"log_id" uuid NOT NULL,
	"traveler_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "saves_log_id_traveler_id_pk" PRIMARY KEY("log_id","traveler_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"recipient_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"log_id" uuid,
	"comment_id" uuid,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"push_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"session_id" uuid NOT NULL,
	"notification_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "push_messages_session_id_notification_id_pk" PRIMARY KEY("session_id","notification_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_distinct_check" CHECK (blocker_id <> blocked_id)
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" "friendship_status" DEFAULT 'pending' NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "friendships_distinct_check" CHECK (requester_id <> addressee_id)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"log_id" uuid,
	"comment_id" uuid,
	"reporter_id" uuid,
	"reason" "report_reason" NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_target_check" CHECK (num_nonnulls(log_id, comment_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "review_actions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "review_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"action" "review_action" NOT NULL,
	"target_type" "review_target_type" NOT NULL,
	"target_id" text NOT NULL,
	"operator" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_traveler_id_travelers_id_fk" FOREIGN KEY ("traveler_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "travelers" ADD CONSTRAINT "travelers_code_reserved_codes_code_fk" FOREIGN KEY ("code") REFERENCES "public"."reserved_codes"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_log_id_logs_id_fk" FOREIGN KEY ("log_id") REFERENCES "public"."logs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_travelers_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_log_id_logs_id_fk" FOREIGN KEY ("log_id") REFERENCES "public"."logs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_traveler_id_travelers_id_fk" FOREIGN KEY ("traveler_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logs" ADD CONSTRAINT "logs_author_id_travelers_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logs" ADD CONSTRAINT "logs_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logs" ADD CONSTRAINT "logs_first_observer_id_travelers_id_fk" FOREIGN KEY ("first_observer_id") REFERENCES "public"."travelers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_travelers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."travelers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saves" ADD CONSTRAINT "saves_log_id_logs_id_fk" FOREIGN KEY ("log_id") REFERENCES "public"."logs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saves" ADD CONSTRAINT "saves_traveler_id_travelers_id_fk" FOREIGN KEY ("traveler_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_id_travelers_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_travelers_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_log_id_logs_id_fk" FOREIGN KEY ("log_id") REFERENCES "public"."logs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_session_id_push_devices_session_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."push_devices"("session_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_travelers_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_travelers_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_travelers_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_travelers_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."travelers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_log_id_logs_id_fk" FOREIGN KEY ("log_id") REFERENCES "public"."logs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_travelers_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."travelers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_traveler_index" ON "sessions" USING btree ("traveler_id");--> statement-breakpoint
CREATE INDEX "travelers_banned_index" ON "travelers" USING btree ("id") WHERE banned_at is not null;--> statement-breakpoint
CREATE INDEX "comments_log_index" ON "comments" USING btree ("log_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "likes_traveler_index" ON "likes" USING btree ("traveler_id","log_id");--> statement-breakpoint
CREATE INDEX "logs_author_index" ON "logs" USING btree ("author_id","written_at","id");--> statement-breakpoint
CREATE INDEX "logs_public_feed_index" ON "logs" USING btree ("moon_phase","published_at","id") WHERE visibility = 'public' and deleted_at is null and hidden_at is null;--> statement-breakpoint
CREATE INDEX "logs_friends_feed_index" ON "logs" USING btree ("author_id","published_at","id") WHERE visibility = 'friends' and deleted_at is null and hidden_at is null;--> statement-breakpoint
CREATE INDEX "logs_veiled_index" ON "logs" USING btree ("moon_phase","published_at","id") WHERE visibility = 'public' and observed_at is null and deleted_at is null and hidden_at is null;--> statement-breakpoint
CREATE INDEX "logs_observer_index" ON "logs" USING btree ("first_observer_id","observed_at","id") WHERE first_observer_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "logs_photo_index" ON "logs" USING btree ("photo_id") WHERE photo_id is not null;--> statement-breakpoint
CREATE INDEX "photos_owner_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_unattached_index" ON "photos" USING btree ("created_at") WHERE not is_attached;--> statement-breakpoint
CREATE INDEX "saves_traveler_index" ON "saves" USING btree ("traveler_id","created_at","log_id");--> statement-breakpoint
CREATE INDEX "notifications_recipient_index" ON "notifications" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_actor_index" ON "notifications" USING btree ("actor_id","recipient_id");--> statement-breakpoint
CREATE INDEX "notifications_log_index" ON "notifications" USING btree ("log_id");--> statement-breakpoint
CREATE INDEX "notifications_comment_index" ON "notifications" USING btree ("comment_id") WHERE comment_id is not null;--> statement-breakpoint
CREATE INDEX "push_messages_notification_index" ON "push_messages" USING btree ("notification_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "blocks_list_index" ON "blocks" USING btree ("blocker_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair_index" ON "friendships" USING btree (least(requester_id, addressee_id),greatest(requester_id, addressee_id));--> statement-breakpoint
CREATE INDEX "friendships_requester_index" ON "friendships" USING btree ("requester_id","status","addressee_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_index" ON "friendships" USING btree ("addressee_id","status","requester_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_log_index" ON "reports" USING btree ("log_id","reporter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_comment_index" ON "reports" USING btree ("comment_id","reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id","log_id","comment_id");