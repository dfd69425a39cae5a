export type Stop = () => void;

export function stopAll(...stops: Stop[]): Stop {
  return () => {
    for (const stop of stops) stop();
  };
}

export function every(intervalMs: number, work: () => void): Stop {
  const timer = setInterval(work, intervalMs);
  return () => clearInterval(timer);
}
