import {useState, type ReactNode} from 'react';
import type {Preview} from '../preview/createPreview';

/** Sections are rendered again several times a second, so they read the stand-ins directly. */
export interface SectionProps {
  preview: Preview;
  reloadApp(): void;
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Section({title, children}: {title: string; children: ReactNode}) {
  return (
    <section className="section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Toggle({label, value, onChange}: ControlProps<boolean>) {
  return (
    <label className="control">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SliderProps extends ControlProps<number> {
  min: number;
  max: number;
  step: number;
  formatValue(value: number): string;
}

export function Slider({label, value, onChange, formatValue, ...range}: SliderProps) {
  return (
    <div className="control slider">
      <span>{label}</span>
      <output>{formatValue(value)}</output>
      <input
        type="range"
        aria-label={label}
        {...range}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </div>
  );
}

/** `options` maps each value to its label. */
export function Choice<Value extends string>(
  props: ControlProps<NoInfer<Value>> & {options: Record<Value, string>},
) {
  return (
    <div className="control" role="group" aria-label={props.label}>
      <span>{props.label}</span>
      <div className="choice">
        {(Object.keys(props.options) as Value[]).map(option => (
          <button
            key={option}
            aria-pressed={option === props.value}
            onClick={() => props.onChange(option)}>
            {props.options[option]}
          </button>
        ))}
      </div>
    </div>
  );
}

/** Tracks a task that a control starts. `errorView` shows the message of its last failure. */
export function useTask() {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runTask(task: () => unknown) {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await task();
    } catch (error) {
      // An error from the app's iframe is not an instance of this window's Error.
      setErrorMessage((error as Error).message ?? String(error));
    } finally {
      setIsBusy(false);
    }
  }

  const errorView = errorMessage !== null && (
    <p className="error" role="alert">
      {errorMessage}
    </p>
  );
  return {isBusy, runTask, errorView};
}

/** Is disabled while `onPress` is pending, and shows its error. */
export function Button({label, onPress}: {label: string; onPress(): unknown}) {
  const {isBusy, runTask, errorView} = useTask();
  return (
    <>
      <button className="button" disabled={isBusy} onClick={() => runTask(onPress)}>
        {label}
      </button>
      {errorView}
    </>
  );
}

export function ButtonRow({children}: {children: ReactNode}) {
  return <div className="button-row">{children}</div>;
}

export function Readout({label, value}: {label: string; value: string}) {
  return (
    <div className="control">
      <span>{label}</span>
      <output>{value}</output>
    </div>
  );
}

const MAX_LOG_LINE_COUNT = 30;

/** Shows the latest of `lines` first. */
export function Log({label, lines}: {label: string; lines: string[]}) {
  return (
    <div className="log">
      <h3>{label}</h3>
      <ol aria-label={label}>
        {lines
          .slice(-MAX_LOG_LINE_COUNT)
          .reverse()
          .map((line, index) => (
            <li key={lines.length - index}>{line}</li>
          ))}
        {lines.length === 0 && <li className="hint">None yet</li>}
      </ol>
    </div>
  );
}

export function Hint({children}: {children: ReactNode}) {
  return <p className="hint">{children}</p>;
}
