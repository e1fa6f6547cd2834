import { codeInQr } from "@flag-league/domain";
import { lazy, Suspense, useCallback, useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Button, FieldFrame, Notice, TextField, type BoundFieldProps } from "@/components/ui";

// The reader is large, and most codes are typed.
const QrScanner = lazy(() => import("./QrScanner"));

const NO_CAMERA =
  "The camera is not available, so type the code instead. To scan, allow the camera in your settings.";
const FOREIGN_QR = "That QR code is not from Flag League. Point at the one that the admin or coach shows.";

/** A code that is typed, pasted or scanned. */
export function CodeField<Values extends FieldValues>(props: BoundFieldProps<Values>) {
  const { field } = useController({ control: props.form.control, name: props.name });
  const [mode, setMode] = useState<"type" | "scan" | "scanForeign" | "noCamera">("type");
  const fallBackToTyping = useCallback(() => setMode("noCamera"), []);

  function onScan(text: string): void {
    const code = codeInQr(text);
    if (code) field.onChange(code);
    setMode(code ? "type" : "scanForeign");
  }

  if (mode === "scan" || mode === "scanForeign") {
    return (
      <>
        <FieldFrame
          label="Point the camera at the QR code"
          error={mode === "scanForeign" ? FOREIGN_QR : undefined}
        >
          <Suspense>
            <QrScanner onScan={onScan} onUnavailable={fallBackToTyping} />
          </Suspense>
        </FieldFrame>
        <Button label="Type the code instead" variant="quiet" onPress={() => setMode("type")} />
      </>
    );
  }
  return (
    <>
      {mode === "noCamera" && <Notice kind="warning" text={NO_CAMERA} />}
      <TextField {...props} kind="code" autoFocus={mode === "noCamera"} />
      <Button label="Scan QR" icon="scan" variant="quiet" onPress={() => setMode("scan")} />
    </>
  );
}
