import type { SessionState } from '../store/sessionSlice';
import { useAppSelector } from './runtimeContext';

export type SessionStage = 'signedOut' | NonNullable<SessionState['onboardingStep']> | 'signedIn';

export function useSessionStage(): SessionStage {
  return useAppSelector(({ session }) =>
    session.token ? (session.onboardingStep ?? 'signedIn') : 'signedOut',
  );
}

export function useWasSessionRevoked(): boolean {
  return useAppSelector((state) => state.device.wasSessionRevoked);
}

/** Returns an empty string while signed out. */
export function useTravelerCode(): string {
  return useAppSelector((state) => state.session.travelerCode ?? '');
}

export function useSessionToken(): string | null {
  return useAppSelector((state) => state.session.token);
}
