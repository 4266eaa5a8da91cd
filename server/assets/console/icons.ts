import * as mdi from "@mdi/js";

import { renderIcons } from "../shared/icons";

const ICONS = {
  alarm: mdi.mdiBellRing,
  ambulance: mdi.mdiAmbulance,
  arrow: mdi.mdiArrowRight,
  center: mdi.mdiCrosshairsGps,
  check: mdi.mdiCheck,
  copy: mdi.mdiContentCopy,
  history: mdi.mdiHistory,
  keyboard: mdi.mdiKeyboardOutline,
  lock: mdi.mdiLock,
  mail: mdi.mdiEmailOutline,
  minus: mdi.mdiMinus,
  "missed-call": mdi.mdiPhoneMissed,
  moving: mdi.mdiMotionSensor,
  muted: mdi.mdiVolumeOff,
  offline: mdi.mdiWifiOff,
  operator: mdi.mdiHeadset,
  phone: mdi.mdiPhone,
  plus: mdi.mdiPlus,
  search: mdi.mdiMagnify,
  shield: mdi.mdiShieldCheck,
  "sign-out": mdi.mdiLogout,
  still: mdi.mdiMotionSensorOff,
  summary: mdi.mdiClipboardTextOutline,
  warning: mdi.mdiAlert,
};

export function renderConsoleIcons(page: Document): void {
  renderIcons(page, ICONS);
}
