import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import type { PermissionKind, PermissionStatus } from "@/lib/adapters";
import { getErrorMessage } from "@/lib/api/errors";

import { Choice, Group, Toggle } from "./inputs";
import { PLACES } from "./places";
import type { ScenarioName, Simulator } from "./simulator";

const SCENARIO_LABELS: Record<ScenarioName, string> = {
  impact: "Crash: 6 g at 40 km/h",
  lowSpeedDrop: "Low-speed drop",
  slideWithoutImpact: "Slide without impact",
  pothole: "Pothole",
  redLightOnVibratingMount: "Red light, vibrating mount",
  tunnel: "Tunnel",
};

const PERMISSION_OPTIONS: Record<PermissionKind, PermissionStatus[]> = {
  location: ["undetermined", "granted", "foreground_only", "approximate", "denied", "blocked"],
  motion: ["undetermined", "granted", "denied", "blocked", "unavailable"],
  notifications: ["undetermined", "granted", "denied", "blocked"],
  sms: ["undetermined", "granted", "denied", "blocked", "unavailable"],
};

interface ControlsProps {
  simulator: Simulator;
  onRestart: () => void;
}

export function Controls({ simulator, onRestart }: ControlsProps): ReactElement {
  const { motorcycle, store, tapOkAction } = simulator.phone;
  const phone = useStore(store);
  const { isOnline } = useStore(simulator.link);
  const [speedKmh, setSpeedKmh] = useState(50);
  const [errorMessage, setErrorMessage] = useState("");

  function renderButton(label: string, action: () => unknown): ReactElement {
    async function runAction(): Promise<void> {
      setErrorMessage("");
      try {
        await action();
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
      }
    }
    return (
      <button key={label} onClick={runAction}>
        {label}
      </button>
    );
  }

  return (
    <aside aria-label="Simulator">
      <h1>Simulator</h1>
      <p role="alert">{errorMessage}</p>
      <Group title={`Riding at ${speedKmh} km/h`}>
        <input
          type="range"
          aria-label="Speed"
          min={10}
          max={130}
          step={5}
          value={speedKmh}
          onChange={(event) => setSpeedKmh(event.target.valueAsNumber)}
        />
        {renderButton("Ride the road", () => simulator.ride(speedKmh))}
        {renderButton("Approach a 60 m bend", () => simulator.approachBend(speedKmh))}
        {renderButton("Stop", () => motorcycle.setSpeed(0))}
      </Group>
      <Group title="Events">
        {(Object.keys(SCENARIO_LABELS) as ScenarioName[]).map((name) =>
          renderButton(SCENARIO_LABELS[name], () => simulator.playScenario(name)),
        )}
      </Group>
      <Group title="After a crash">
        {renderButton("Move 60 m", () => motorcycle.moveBy(60))}
        {renderButton("Ride away", () => motorcycle.setSpeed(speedKmh))}
        {renderButton("Tap the notification’s action", tapOkAction)}
      </Group>
      <Group title="Clock">
        {renderButton("+10 s", () => simulator.advanceClock(10))}
        {renderButton("+60 s", () => simulator.advanceClock(60))}
        {renderButton("+5 min", () => simulator.advanceClock(300))}
      </Group>
      <Group title="Jump to">
        {renderButton("Èze", () => motorcycle.moveTo(PLACES.eze))}
        {renderButton("Heidelberg (no road data)", () => motorcycle.moveTo(PLACES.heidelberg))}
        {renderButton("London (not covered)", () => motorcycle.moveTo(PLACES.london))}
      </Group>
      <Group title="Phone">
        <Toggle
          label="Data link"
          isOn={isOnline}
          onChange={(isOn) => simulator.link.setState({ isOnline: isOn })}
        />
        <Toggle label="GPS" isOn={phone.hasGps} onChange={(hasGps) => store.setState({ hasGps })} />
        <Toggle
          label="SMS works"
          isOn={phone.smsResult === "sent"}
          onChange={(isOn) => store.setState({ smsResult: isOn ? "sent" : "failed" })}
        />
        <Choice
          label="Samples (Hz)"
          options={[50, 10, 0]}
          value={phone.sampleRateHz}
          onChange={(sampleRateHz) => store.setState({ sampleRateHz })}
        />
        {renderButton("Kill and restart the app", onRestart)}
      </Group>
      <Group title="Permissions">
        {(Object.keys(PERMISSION_OPTIONS) as PermissionKind[]).map((kind) => (
          <Choice
            key={kind}
            label={kind}
            options={PERMISSION_OPTIONS[kind]}
            value={phone.permissions[kind]}
            onChange={(status) => simulator.setPermission(kind, status)}
          />
        ))}
      </Group>
    </aside>
  );
}
