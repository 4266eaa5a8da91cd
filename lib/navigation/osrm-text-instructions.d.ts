/** The part of the package's API that the app calls. The package ships no types. */
declare module "osrm-text-instructions" {
  interface OsrmStep {
    name: string;
    ref: string | null;
    destinations: string | null;
    rotary_name: string | null;
    mode: "driving" | "ferry";
    maneuver: { type: string; modifier: string; exit: number | null; bearing_after: number };
  }

  export default function createCompiler(version: "v5"): {
    compile(language: "en", step: OsrmStep): string;
  };
}
