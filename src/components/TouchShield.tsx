import { createContext, use, useCallback, useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const SHIELD_DURATION_MS = 350;

const RaiseShieldContext = createContext<() => void>(() => undefined);

export function TouchShieldProvider({ children }: { children: ReactNode }): ReactNode {
  const [isRaised, setIsRaised] = useState(false);
  const raiseShield = useCallback(() => setIsRaised(true), []);

  useEffect(() => {
    if (!isRaised) return;
    const timeoutId = setTimeout(() => setIsRaised(false), SHIELD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isRaised]);

  return (
    <RaiseShieldContext value={raiseShield}>
      {children}
      {isRaised && (
        <View testID="touchShield" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </RaiseShieldContext>
  );
}

/** Blocks touches briefly after an overlay unmounts, so that a double tap never reaches the control beneath it. */
export function useTouchShieldOnUnmount(): void {
  const raiseShield = use(RaiseShieldContext);
  useEffect(() => raiseShield, [raiseShield]);
}
