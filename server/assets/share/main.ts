import "../shared/base.css";
import { isLive, type PageState } from "./page-state";
import { createPanel } from "./panel";
import { startStateFeed } from "./state-feed";
import { createTripMap, type TripMap } from "./trip-map";
import "./layout.css";
import "./panel.css";

const ALERT_ENDED_NOTICE = "The crash alert was cancelled.";
const OFFLINE_NOTICE = "Connection lost. This may be out of date. Reconnecting…";

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no element with id "${id}"`);
  return element;
}

function setText(id: string, text: string): void {
  const element = getElement(id);
  // A screen reader repeats a live region whenever its text is assigned.
  if (element.textContent !== text) element.textContent = text;
}

const panel = createPanel(getElement("panel-content"));
let tripMap: TripMap | undefined;
let shownState = JSON.parse(getElement("initial-state").textContent ?? "") as PageState;
let hasShownAlert = false;

function showState(state: PageState): void {
  if (state.status !== shownState.status) setText("announcer", state.title);
  shownState = state;
  hasShownAlert ||= state.status === "incident";
  const hasAlertEnded = hasShownAlert && isLive(state) && state.status !== "incident";

  document.title = `${state.title} · Outrider`;
  document.body.classList.toggle("is-live", isLive(state));
  setText("connection-label", "Live trip");
  setText("notice", hasAlertEnded ? ALERT_ENDED_NOTICE : "");
  panel.showState(state);
  if (isLive(state)) {
    tripMap ??= createTripMap({
      container: getElement("map"),
      followButton: getElement("follow-button"),
      panel: getElement("panel"),
    });
    tripMap.showState(state);
  } else {
    tripMap?.remove();
    tripMap = undefined;
  }
}

function showConnectionFailure(): void {
  if (!isLive(shownState)) return;
  setText("connection-label", "Offline");
  setText("notice", OFFLINE_NOTICE);
}

const [, , token = ""] = location.pathname.split("/");
showState(shownState);
startStateFeed(token, shownState, { onState: showState, onFailure: showConnectionFailure });
