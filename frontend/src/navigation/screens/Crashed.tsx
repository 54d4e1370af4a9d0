import { type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Dock } from "@/components/Dock";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";

type Props = { resetErrorBoundary: () => void };

export function Crashed({ resetErrorBoundary }: Props): ReactElement {
  return (
    <Screen
      footer={
        <Dock>
          <Button label="Back to battles" onPress={resetErrorBoundary} />
        </Dock>
      }
    >
      <EmptyState
        icon="warning-outline"
        title="Something went wrong"
        hint="Your logged sets are safe."
      />
    </Screen>
  );
}
