import "./workbench.css";

import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { Controls } from "./Controls";
import { Records } from "./Records";
import type { Simulator } from "./simulator";

const queryClient = new QueryClient();

/** The app in a phone-sized frame, beside the simulator panel. */
export function Workbench(): ReactElement {
  const [frameWindow, setFrameWindow] = useState<Window | null>(null);
  const [simulator, setSimulator] = useState<Simulator | null>(null);

  return (
    <div className="workbench">
      <iframe
        title="Phone"
        src="/"
        onLoad={({ currentTarget: { contentWindow } }) => {
          setFrameWindow(contentWindow);
          setSimulator(contentWindow?.simulator ?? null);
        }}
      />
      {simulator && frameWindow && (
        <QueryClientProvider client={queryClient}>
          <Controls simulator={simulator} onRestart={() => frameWindow.location.replace("/")} />
          <Records simulator={simulator} />
        </QueryClientProvider>
      )}
    </div>
  );
}
