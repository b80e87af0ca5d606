import { useEffect, useRef, type ReactElement } from 'react';
import { formatTwoDigits } from '../../src/helpers/timeOfDay';
import type { TimeWheelProps } from '../../src/platform/timePicker';

/** Equal to `--row-height` in system.css. */
const ROW_HEIGHT = 44;
const HOUR_LABELS = Array.from({ length: 12 }, (_value, hour) =>
  String(hour || 12),
);
const MINUTE_LABELS = Array.from({ length: 60 }, (_value, minute) =>
  formatTwoDigits(minute),
);
const PERIOD_LABELS = ['AM', 'PM'];

interface WheelColumnProps {
  name: string;
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function WheelColumn({
  name,
  labels,
  selectedIndex,
  onSelect,
}: WheelColumnProps): ReactElement {
  const columnRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    columnRef.current?.scrollTo({ top: selectedIndex * ROW_HEIGHT });
  }, [selectedIndex]);

  return (
    <div
      ref={columnRef}
      role="listbox"
      aria-label={name}
      tabIndex={0}
      onScrollEnd={event =>
        onSelect(Math.round(event.currentTarget.scrollTop / ROW_HEIGHT))
      }
    >
      {labels.map((label, index) => (
        <div
          key={label}
          role="option"
          aria-selected={index === selectedIndex}
          onClick={() => onSelect(index)}
        >
          {label}
        </div>
      ))}
    </div>
  );
}

/** Imitates the iOS time wheel. */
export function BrowserTimeWheel({
  time,
  onChange,
}: TimeWheelProps): ReactElement {
  const hourIndex = time.hour % 12;
  const periodIndex = Math.floor(time.hour / 12);

  return (
    <div className="system-time-wheel">
      <WheelColumn
        name="Hour"
        labels={HOUR_LABELS}
        selectedIndex={hourIndex}
        onSelect={index =>
          onChange({ ...time, hour: periodIndex * 12 + index })
        }
      />
      <WheelColumn
        name="Minute"
        labels={MINUTE_LABELS}
        selectedIndex={time.minute}
        onSelect={minute => onChange({ ...time, minute })}
      />
      <WheelColumn
        name="Period"
        labels={PERIOD_LABELS}
        selectedIndex={periodIndex}
        onSelect={index => onChange({ ...time, hour: index * 12 + hourIndex })}
      />
    </div>
  );
}
