import { File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

import type { SystemAdapter } from "@/lib/adapters";
import { runSafely } from "@/lib/run-safely";

let keepAwakeCount = 0;

export const system: SystemAdapter = {
  dial: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  openUrl: (url) => Linking.openURL(url),
  async shareFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri);
  },
  keepScreenAwake() {
    // With a shared tag, closing an incident would release the ride screen's lock too.
    const tag = `outrider-${++keepAwakeCount}`;
    void runSafely("activateKeepAwakeAsync", () => activateKeepAwakeAsync(tag));
    return () => void runSafely("deactivateKeepAwake", () => deactivateKeepAwake(tag));
  },
  getRegionCode: () => getLocales()[0].regionCode,
};
