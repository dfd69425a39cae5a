import { Children, isValidElement, useState, type ReactNode } from "react";
import { useWindowDimensions, View, type ViewProps } from "react-native";
import { useTextScale } from "@/lib/theme/display";

interface GridProps extends ViewProps {
  /** At normal text size. Larger text gives fewer columns. */
  minCellWidth: number;
  maxColumns?: number;
  children: ReactNode;
}

const PAGE_MARGINS = 32;

/** Equal columns, as many as fit. A cell with `grow` fills its row's height. */
export function Grid({
  minCellWidth,
  maxColumns = Infinity,
  children,
  ...view
}: GridProps) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(
    Math.min(window.width, 640) - PAGE_MARGINS
  );
  const fitting = Math.floor(width / (minCellWidth * useTextScale()));
  const cells = Children.toArray(children).filter(isValidElement);
  const widest = Math.max(1, Math.min(maxColumns, fitting));
  // Four cells that miss one row look better as two and two.
  const columns = cells.length === 4 && widest === 3 ? 2 : widest;

  return (
    <View
      className="-m-1 flex-row flex-wrap"
      // A covered screen measures 0 in a browser.
      onLayout={({ nativeEvent }) =>
        setWidth((last) => nativeEvent.layout.width || last)
      }
      {...view}
    >
      {cells.map((cell) => (
        <View
          key={cell.key}
          className="p-1"
          style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}
