import { useState, type ReactNode } from "react";
import type { AgencyEvent } from "../../domain/event/event";
import type { ImportKind } from "../../domain/import/listDefinition";
import { useCloseWhenMissing } from "../../hooks/useCloseScreen";
import { useRecord } from "../../redux/hooks";
import type { StackScreenProps } from "../../routes/routeParams";
import { PreviewStep } from "./PreviewStep";
import { SourceStep } from "./SourceStep";
import { useImportSession } from "./useImportSession";

export function ImportScreen({ route }: StackScreenProps<"Import">): ReactNode {
  const { eventId, kind } = route.params;
  const event = useRecord("events", eventId);
  useCloseWhenMissing(event === undefined);
  return event ? <ImportFlow key={kind + eventId} kind={kind} event={event} /> : null;
}

function ImportFlow({ kind, event }: { kind: ImportKind; event: AgencyEvent }): ReactNode {
  const session = useImportSession(kind, event);
  // Held here, so that going back from the preview finds the pasted text again.
  const [pastedText, setPastedText] = useState("");
  return session.preview ? (
    <PreviewStep kind={kind} event={event} session={session} preview={session.preview} />
  ) : (
    <SourceStep
      kind={kind}
      event={event}
      session={session}
      pastedText={pastedText}
      onChangePastedText={setPastedText}
    />
  );
}
