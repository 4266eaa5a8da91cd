import { useEffect, type ReactElement } from "react";

import { MapScreen } from "@/components/map/MapScreen";
import { useFollowCamera } from "@/components/map/use-follow-camera";
import { IconButton } from "@/components/ui/IconButton";
import { MaxFontScaleContext } from "@/components/ui/Text";
import { useScreenPadding } from "@/components/ui/use-screen-padding";
import { useServices, useTripState } from "@/lib/services-context";
import { colors, MAX_RIDING_FONT_SCALE, sizes } from "@/lib/theme";
import type { ActiveTrip } from "@/lib/trip/types";

import { RideBanners } from "./RideBanners";
import { RidePanel } from "./RidePanel";
import { RidingMap } from "./RidingMap";
import { useRidingCamera } from "./use-riding-camera";

/** A glove that brushes the map must not leave it behind for the rest of the ride. */
const RESUME_FOLLOWING_DISTANCE_M = 300;

export function ActiveTripScreen(): ReactElement | null {
  const activeTrip = useTripState((state) => state.trip);
  return (
    activeTrip && (
      <MaxFontScaleContext value={MAX_RIDING_FONT_SCALE}>
        <RunningRide activeTrip={activeTrip} />
      </MaxFontScaleContext>
    )
  );
}

function RunningRide({ activeTrip }: { activeTrip: ActiveTrip }): ReactElement {
  const { adapters, trip } = useServices();
  const follow = useFollowCamera(useRidingCamera(), RESUME_FOLLOWING_DISTANCE_M);
  const { isMuted } = activeTrip;
  useEffect(() => adapters.system.keepScreenAwake(), [adapters.system]);

  return (
    <MapScreen
      map={<RidingMap follow={follow} />}
      header={<RideBanners activeTrip={activeTrip} />}
      controls={
        <>
          {!follow.isFollowing && (
            <IconButton
              icon="navigation"
              label="Recentre"
              variant="overlay"
              size={sizes.ridingTarget}
              color={colors.blue}
              onPress={follow.recenter}
            />
          )}
          <IconButton
            icon={isMuted ? "volume-off" : "volume-high"}
            label={isMuted ? "Unmute guidance" : "Mute guidance"}
            variant="overlay"
            size={sizes.ridingTarget}
            color={isMuted ? colors.amberText : colors.text}
            onPress={() => trip.setMuted(!isMuted)}
          />
        </>
      }
      panelStyle={{ paddingBottom: useScreenPadding().bottom }}
    >
      <RidePanel activeTrip={activeTrip} />
    </MapScreen>
  );
}
