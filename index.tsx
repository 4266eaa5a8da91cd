import { focusManager } from "@tanstack/react-query";
import { registerRootComponent } from "expo";

import { App } from "@/App";
import { createDeviceAdapters } from "@/lib/device/device-adapters";
import { subscribeToForeground } from "@/lib/device/foreground";
import { createServices } from "@/lib/services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set. Set it to the server's address.");

// React Query's default listener needs a browser. This one refetches stale data on a phone.
focusManager.setEventListener(subscribeToForeground);

// At module scope, so that a ride resumes when the system starts the app without a screen.
const services = createServices(createDeviceAdapters(), { apiUrl });

registerRootComponent(() => <App services={services} />);
