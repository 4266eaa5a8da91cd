export type Position = { lat: number; lon: number };

/** The fields of `GET /share/{token}/state` that the script reads. */
export type PageState = {
  status: "riding" | "no_signal" | "incident" | "arrived" | "ended" | "unavailable";
  title: string;
  panel_html: string;
  position: Position | null;
  incident: Position | null;
  has_road_data: boolean;
  trail: string | null;
  last_update_age_s: number | null;
};

export function isLive({ status }: PageState): boolean {
  return status === "riding" || status === "no_signal" || status === "incident";
}
