import { useEffect, useState } from 'react';
import { OfflineStrip } from '../../components/ui/States';
import { useLink } from '../../hooks/client';

// A reconnection is usually over before anyone needs to hear of it.
const GRACE_MS = 2000;

/** Offline means that our own server is out of reach, whatever the system says of the internet. */
export function ConnectionStrip() {
  const offline = useLink() === 'offline';
  const [lasting, setLasting] = useState(false);
  useEffect(() => {
    if (!offline) return;
    const timer = setTimeout(() => setLasting(true), GRACE_MS);
    return () => {
      clearTimeout(timer);
      setLasting(false);
    };
  }, [offline]);
  return lasting ? <OfflineStrip /> : null;
}
