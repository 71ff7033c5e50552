import type { Log, VeiledLog } from './schemas.ts';

export type AccessibleLog = Log & { isVeiledForViewer: boolean };

export function createVeiledLog({ id, moonPhase, region }: Omit<VeiledLog, 'state'>): VeiledLog {
  return { id, state: 'veiled', moonPhase, region };
}

export function applyVeil(log: AccessibleLog): Log | VeiledLog {
  return log.isVeiledForViewer ? createVeiledLog(log) : log;
}
