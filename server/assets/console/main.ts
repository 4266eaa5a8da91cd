import "../shared/base.css";
import "./styles/theme.css";
import "./styles/components.css";
import "./styles/shell.css";
import "./styles/queue.css";
import "./styles/incident.css";
import "./styles/pages.css";

import { startActions } from "./actions";
import { startClipboard } from "./clipboard";
import { startDialogs } from "./dialogs";
import { startDrafts } from "./drafts";
import { startIncidentMap } from "./incident-map";
import { startClock } from "./local-time";
import { startMonitor } from "./monitor";
import { decoratePage, startNavigation } from "./page";
import { startShortcuts } from "./shortcuts";

decoratePage(document);

// The sign-in pages have no shell.
const timerUrl = document.getElementById("shell")?.dataset.timerUrl;
if (timerUrl) {
  startMonitor(timerUrl);
  startNavigation();
  startActions();
  startDialogs();
  startDrafts();
  startClipboard();
  startShortcuts();
  startClock();
  startIncidentMap();
}
