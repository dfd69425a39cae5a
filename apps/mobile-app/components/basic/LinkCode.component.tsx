import { QrCode } from "./QrCode.component";
import { Text } from "./Text.component";

/** A link to scan, with its text to copy. */
export function LinkCode({ link, label }: { link: string; label: string }) {
  return (
    <>
      <QrCode value={link} label={label} />
      <Text variant="caption" selectable className="text-center">
        {link}
      </Text>
    </>
  );
}
