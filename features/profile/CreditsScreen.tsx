import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { useAdapters } from "@/lib/services-context";
import { colors } from "@/lib/theme";

const CREDITS = {
  "Map data": [
    {
      title: "© OpenStreetMap contributors",
      detail: "Roads, places and the covered area. Open Database License (ODbL).",
      url: "https://www.openstreetmap.org/copyright",
    },
    {
      title: "GeoNames",
      detail: "Town and region names. CC BY 4.0.",
      url: "https://www.geonames.org",
    },
    {
      title: "Natural Earth",
      detail: "Coastlines and borders. Public domain.",
      url: "https://www.naturalearthdata.com",
    },
  ],
  "Software and design": [
    {
      title: "OSRM",
      detail: "Routing engine. BSD 2-Clause License.",
      url: "https://project-osrm.org",
    },
    {
      title: "Unicode CLDR",
      detail: "Country names. Unicode License v3.",
      url: "https://cldr.unicode.org",
    },
    {
      title: "Inter",
      detail: "Typeface. SIL Open Font License 1.1.",
      url: "https://rsms.me/inter",
    },
    {
      title: "Material Design Icons",
      detail: "Icons by Pictogrammers. Apache License 2.0.",
      url: "https://pictogrammers.com/library/mdi",
    },
  ],
};

export function CreditsScreen(): ReactElement {
  const { system } = useAdapters();
  return (
    <Screen
      hasBackButton
      title="Credits"
      description="Outrider’s maps and routes are built on open data."
    >
      {Object.entries(CREDITS).map(([sectionTitle, credits]) => (
        <Section key={sectionTitle} title={sectionTitle}>
          <Card padding="rows">
            {credits.map(({ url, ...text }) => (
              <ListRow
                key={url}
                role="link"
                {...text}
                trailing={<Icon name="open-in-new" size={18} color={colors.textMuted} />}
                onPress={() => system.openUrl(url)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
