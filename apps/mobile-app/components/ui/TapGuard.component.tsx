import { useEffect, useState } from "react";
import { View } from "react-native";

const SETTLE_MS = 350;

/** Covers its parent for a moment whenever `subject` changes: what has only just come under a thumb takes no tap. */
export function TapGuard({ subject }: { subject: string }) {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  if (settled === subject) return null;
  return (
    <View className="absolute inset-0" onStartShouldSetResponder={() => true} />
  );
}
