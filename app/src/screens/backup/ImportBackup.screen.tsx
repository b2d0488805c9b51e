import { ChooseFile } from './components/ChooseFile';
import { EnterPassword } from './components/EnterPassword';
import { ReviewBackup } from './components/ReviewBackup';
import { Working } from './components/Working';
import { useImport } from './hooks/useImport';

export function ImportBackupScreen() {
  const { file, review, opening, step, ...flow } = useImport();

  if (review) {
    return (
      <ReviewBackup
        {...review}
        busy={step.busy}
        error={step.error}
        onReplace={() => flow.replace(review)}
      />
    );
  }
  if (!file) return <ChooseFile busy={step.busy} error={step.error} onChoose={flow.choose} />;
  // Progress leaves zero only once the password has been accepted.
  if (opening.progress)
    return <Working on="import" progress={opening.progress} onCancel={opening.cancel} />;
  return (
    <EnterPassword
      file={file}
      password={flow.password}
      busy={opening.busy}
      error={opening.error}
      onChange={flow.type}
      onOpen={() => flow.open(file)}
      onStartOver={flow.startOver}
    />
  );
}
