import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces the default action of Android's back button while the component is mounted. */
export function useBackButton(onPress: () => void): void {
  // The newest subscriber wins, so a new `onPress` must not subscribe again.
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
