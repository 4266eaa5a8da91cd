import NetInfo from "@react-native-community/netinfo";

import type { NetworkAdapter } from "@/lib/adapters";
import { openSocket } from "@/lib/api/socket";

export function createNetwork(): NetworkAdapter {
  // The default reachability probe calls an outside host. The app's own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, and an unknown link is worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    fetch: (request) => fetch(request),
    openSocket,
  };
}
