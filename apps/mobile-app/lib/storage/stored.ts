import type { z } from "zod";
import { disk } from "./disk";

/** One typed value on the device's disk. A full or broken disk never stops the app. */
export function stored<Value>(key: string, schema: z.ZodType<Value>) {
  return {
    read(): Value | null {
      try {
        const text = disk.read(key);
        return text === null ? null : schema.parse(JSON.parse(text));
      } catch (error) {
        console.warn(`Could not read ${key}`, error);
        return null;
      }
    },
    /** Null removes it. False if the disk refused. */
    write(value: Value | null): boolean {
      try {
        if (value === null) disk.remove(key);
        else disk.write(key, JSON.stringify(value));
        return true;
      } catch (error) {
        console.warn(`Could not save ${key}`, error);
        return false;
      }
    },
    watch: (onChange: () => void) => disk.watch(key, onChange),
  };
}
