@import "tailwindcss";
@import "@fontsource/dm-sans/500.css";
@import "@fontsource/dm-sans/700.css";
@import "@fontsource/lato/900.css";
@config "../tailwind.config.ts";

/* A tablet, and a phone on its side. */
@custom-variant roomy (@media (width >= 48rem) and (height >= 36rem));
@custom-variant low (@media (orientation: landscape) and (height < 36rem));

@layer base {
  body {
    @apply bg-page font-sans font-medium text-ink antialiased;
    overscroll-behavior: none;
  }

  /* An unsteady finger must not select text or zoom by tapping twice. */
  button,
  a {
    @apply cursor-pointer touch-manipulation transition-transform select-none;
    @apply outline-offset-2 outline-ink focus-visible:outline-4 active:scale-[0.97];
  }
}
