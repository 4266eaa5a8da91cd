import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import type { CallAttempt } from "@/lib/api/types";

import { StatusRow, type StatusRowProps } from "./StatusRow";

const CALL_TITLES = ["First call", "Second call", "Third call"];

const CALL_STATES = {
  no_answer: { status: "No answer", icon: "phone-missed", tone: "amberDark" },
  answered: { status: "Answered", icon: "phone-check", tone: "greenDark" },
  next: { status: "Coming next", icon: "phone-ring", tone: "blueSolid", isCurrent: true },
  later: { status: "If needed", icon: "phone-outline", tone: "neutralDark" },
} satisfies Record<string, Omit<StatusRowProps, "title">>;

interface CallListProps {
  calls: CallAttempt[];
  /** Also lists the calls that the desk has not made yet. */
  expectsMoreCalls: boolean;
}

export function CallList({ calls, expectsMoreCalls }: CallListProps): ReactElement | null {
  const titles = expectsMoreCalls ? CALL_TITLES : CALL_TITLES.slice(0, calls.length);
  if (titles.length === 0) return null;

  return (
    <Card surface="navyRaised" padding="rows">
      {titles.map((title, index) => {
        const state = calls[index]?.outcome ?? (index === calls.length ? "next" : "later");
        return <StatusRow key={title} title={title} {...CALL_STATES[state]} />;
      })}
    </Card>
  );
}
