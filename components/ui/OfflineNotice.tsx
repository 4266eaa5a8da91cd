import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useTripState } from "@/lib/services-context";

import { Notice } from "./Notice";

interface OfflineNoticeProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders only while the phone has no data link. */
export function OfflineNotice({
  message = "You’re offline. This is what was last saved.",
  style,
}: OfflineNoticeProps): ReactElement | null {
  const isOnline = useTripState((state) => state.isOnline);
  return isOnline ? null : <Notice icon="cloud-off-outline" message={message} style={style} />;
}
