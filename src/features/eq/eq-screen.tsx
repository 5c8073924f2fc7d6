import { useTranslation } from 'react-i18next';

import { MicrophoneProblem } from '@/components/ui/microphone-problem';
import { Screen } from '@/components/ui/screen';
import { useDismiss } from '@/hooks/use-dismiss';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';

import { GuideStep } from './guide-step';
import { NoiseStep } from './noise-step';
import { QuietStep } from './quiet-step';
import { ResultStep } from './result-step';
import { useMeasurements } from './store';
import { useBandMeter } from './use-band-meter';
import { useSurvey } from './use-survey';

/** The two steps that listen. They share one stream, so that its gain is the same for both. */
function ListeningSteps({ survey }: { survey: ReturnType<typeof useSurvey> }) {
  const { t } = useTranslation();
  const meter = useBandMeter();
  const { step, quiet, position, cancel } = survey;
  useDismiss(useIsOnScreen(), cancel);

  if (meter.status === 'denied' || meter.status === 'unavailable') {
    return (
      <Screen title={t('eq.title')} onBack={cancel}>
        <MicrophoneProblem
          status={meter.status}
          reason={t('eq.microphone')}
          onRetry={meter.retry}
        />
      </Screen>
    );
  }
  return step === 'noise' && quiet ? (
    <NoiseStep
      meter={meter}
      quiet={quiet}
      position={position}
      onMeasured={survey.onPosition}
      onCancel={cancel}
    />
  ) : (
    <QuietStep meter={meter} onMeasured={survey.onQuiet} onCancel={cancel} />
  );
}

export function EqScreen() {
  const survey = useSurvey();
  const { latest, before } = useMeasurements();

  if (survey.step === 'quiet' || survey.step === 'noise') return <ListeningSteps survey={survey} />;
  return survey.step === 'result' && latest ? (
    <ResultStep
      latest={latest}
      before={before}
      onAddPosition={survey.addPosition}
      onCompare={survey.compare}
      onStartOver={() => survey.show('guide')}
    />
  ) : (
    <GuideStep onStart={survey.start} onShowLast={() => survey.show('result')} />
  );
}
