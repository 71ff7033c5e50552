import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Joins the parts that are present into one screen-reader label. */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Reads `message` to screen-reader users when it appears or changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Makes a screen reader say each character of `code` instead of guessing a word. */
export function spellCode(code: string): string {
  return [...code].join(' ');
}
