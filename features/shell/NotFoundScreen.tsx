import type { ReactElement } from "react";

import { goBack } from "@/components/ui/BackButton";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="sign-direction-remove"
        title="This link leads nowhere"
        message="It may be out of date or mistyped."
      >
        <Button label="Back to Outrider" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
