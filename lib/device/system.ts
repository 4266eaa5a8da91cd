import { File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

import type { SystemAdapter } from "@/lib/adapters";

export const system: SystemAdapter = {
  dial: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  openUrl: (url) => Linking.openURL(url),
  async shareFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri);
  },
  keepScreenAwake() {
    void activateKeepAwakeAsync();
    return () => void deactivateKeepAwake();
  },
  getRegionCode: () => getLocales()[0].regionCode,
};
