import type { ComponentProps } from "react";

export function Button(props: Omit<ComponentProps<"button">, "className">) {
  return (
    <button
      type="button"
      className="min-h-16 shrink-0 rounded-card border-2 border-ink bg-page px-6 py-2 text-xl font-bold text-ink disabled:border-line disabled:text-muted roomy:text-2xl"
      {...props}
    />
  );
}
