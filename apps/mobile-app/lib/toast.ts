import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AccessibilityInfo, Platform } from "react-native";
import { create } from "zustand";

interface Toast {
  message: string;
  tone: "info" | "success" | "danger";
}

const MAX_TOASTS = 3;
const SHOWN_FOR_MS = { info: 6_000, success: 3_000, danger: 10_000 };

const FEEDBACK = {
  info: null,
  success: NotificationFeedbackType.Success,
  danger: NotificationFeedbackType.Error,
};

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

/** Behind a screenful of failures, none of which may be pushed off unread. */
let waiting: Toast[] = [];

function dismissToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({
    toasts: toasts.filter((shown) => shown !== toast),
  }));
  if (useToasts.getState().toasts.length === MAX_TOASTS) return;
  const next = waiting.shift();
  if (next) showToast(next.message, next.tone);
}

export function showToast(message: string, tone: Toast["tone"] = "info"): void {
  const toast = { message, tone };
  const isOther = (other: Toast) => other.message !== message;
  const others = useToasts.getState().toasts.filter(isOther);
  const isFull = others.length === MAX_TOASTS;
  const yielding = isFull && others.find((shown) => shown.tone !== "danger");
  if (isFull && !yielding) {
    waiting = [...waiting.filter(isOther), toast];
    return;
  }
  useToasts.setState({
    toasts: [...others.filter((shown) => shown !== yielding), toast],
  });
  AccessibilityInfo.announceForAccessibility(message);
  const feedback = FEEDBACK[tone];
  // In a browser it would cut short an alarm that is vibrating.
  if (feedback && Platform.OS !== "web") void notificationAsync(feedback);
  setTimeout(() => dismissToast(toast), SHOWN_FOR_MS[tone]);
}

export function clearToasts(): void {
  waiting = [];
  useToasts.setState({ toasts: [] });
}
