import { createContext, useContext, useMemo, useState } from 'react';
import { generatePhrase } from '../../wallet/phrase';

const OnboardingContext = createContext(null);

/**
 * Holds the flow's secrets, which must stay out of Redux and navigation parameters. `newPhrase` is the same for the
 * whole flow, so going back never invalidates what the user wrote down. `draft` is the argument of `addWallet`.
 */
export function OnboardingProvider({ children }) {
  const [newPhrase] = useState(generatePhrase);
  const [draft, setDraft] = useState(null);
  const [pin, setPin] = useState(null);
  const value = useMemo(() => ({ newPhrase, draft, setDraft, pin, setPin }), [newPhrase, draft, pin]);

  return <OnboardingContext value={value}>{children}</OnboardingContext>;
}

export function useOnboarding() {
  return useContext(OnboardingContext);
}
