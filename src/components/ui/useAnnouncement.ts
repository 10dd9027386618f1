import { useEffect, useRef } from 'react';

import { announce } from './announce';

const SETTLE_MS = 700;

/** Tells a screen reader the message once it has stopped changing, so that a drag is not read out step by step. */
export function useAnnouncement(message: string | undefined, { onMount = false } = {}): void {
  const told = useRef(onMount ? undefined : message);
  useEffect(() => {
    if (!message || message === told.current) return;
    const timer = setTimeout(() => announce((told.current = message)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
