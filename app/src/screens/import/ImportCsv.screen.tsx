import { useCsvImport } from './hooks/useCsvImport';
import { ColumnsStep } from './steps/Columns.step';
import { DoneStep } from './steps/Done.step';
import { FileStep } from './steps/File.step';
import { PreviewStep } from './steps/Preview.step';
import { ScoresStep } from './steps/Scores.step';
import { TagsStep } from './steps/Tags.step';

const STEPS = { columns: ColumnsStep, scores: ScoresStep, tags: TagsStep, preview: PreviewStep };

export function ImportCsvScreen() {
  const { flow, finished, open, onUndone } = useCsvImport();
  if (finished) return <DoneStep finished={finished} onUndone={onUndone} />;
  if (!flow) return <FileStep onPicked={open} />;
  const Step = STEPS[flow.step];
  return <Step flow={flow} />;
}
