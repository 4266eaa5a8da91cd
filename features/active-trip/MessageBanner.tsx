import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useIsCompact } from "@/components/ui/use-is-compact";

import { BannerText, RidingBanner } from "./RidingBanner";

export interface BannerMessage {
  icon: IconName;
  title: string;
  detail: string;
  tone?: "navySolid" | "greenSolid" | "redSolid";
}

export function MessageBanner({
  icon,
  title,
  detail,
  tone = "navySolid",
}: BannerMessage): ReactElement {
  const isCompact = useIsCompact();
  return (
    <RidingBanner
      accessible
      role={tone === "redSolid" ? "alert" : "status"}
      icon={icon}
      tone={tone}
    >
      <BannerText>
        <Text variant={isCompact ? "value" : "screenTitle"} color="textOnDark">
          {title}
        </Text>
        <Text variant={isCompact ? "bodyStrong" : "ridingStatus"} color="textOnDark">
          {detail}
        </Text>
      </BannerText>
    </RidingBanner>
  );
}
