import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ProgressBar from '@components/charts/ProgressBar';
import Banner from '@components/feedback/Banner';
import ChipField from '@components/inputs/ChipField';
import MonthSwitcher from '@components/inputs/MonthSwitcher';
import SwitchRow from '@components/inputs/SwitchRow';
import Sheet from '@components/sheets/Sheet';
import {useFileShare} from '@components/sheets/useFileShare';
import {useSheet} from '@components/sheets/useSheet';
import {LANGUAGES} from '@constants/options';
import {getMonthRange} from '@domain/calendar';
import {getEmploymentYear, getLatestEmploymentDate} from '@domain/employment';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectToday} from '@redux/selectors/session';
import {createExportFiles} from '@redux/thunks/transfer';

const FORMATS = ['pdf', 'csv'];

export default function ExportSheet({staff, onClosed}) {
  const {t, formatDateRange, language: appLanguage} = useLocalizer();
  const dispatch = useDispatch();
  const sheet = useSheet(onClosed);
  const {progress, errorCode, createAndShare} = useFileShare(sheet);
  const latestDate = getLatestEmploymentDate(staff, useSelector(selectToday));
  const [format, setFormat] = useState(FORMATS[0]);
  const [period, setPeriod] = useState('all');
  const [monthDate, setMonthDate] = useState(latestDate);
  const [language, setLanguage] = useState(appLanguage);
  const [includesNotes, setIncludesNotes] = useState(true);

  const ranges = {
    all: null,
    year: getEmploymentYear(staff, latestDate),
    month: getMonthRange(monthDate),
  };
  const isBusy = progress !== null;

  const handleExport = () =>
    createAndShare(onProgress =>
      dispatch(
        createExportFiles({
          staffId: staff.id,
          range: ranges[period],
          format,
          language,
          includesNotes,
          onProgress,
        }),
      ),
    );

  const idleTitle = errorCode ? 'actions.retry' : 'export.action';
  const footer = (
    <>
      {errorCode && (
        <Banner
          tone="danger"
          title={t('export.failed')}
          message={t(
            errorCode === 'timeout'
              ? 'export.errors.timeout'
              : 'export.errors.failed',
          )}
        />
      )}
      {isBusy && (
        <ProgressBar fraction={progress} label={t('export.preparing')} />
      )}
      <Button
        icon={errorCode ? 'refresh' : 'export-variant'}
        title={t(isBusy ? 'export.preparing' : idleTitle)}
        isBusy={isBusy}
        onPress={handleExport}
      />
    </>
  );

  return (
    <Sheet
      sheet={sheet}
      title={t('export.title')}
      footer={footer}
      isBusy={isBusy}>
      <ChipField
        label={t('export.format')}
        hint={t(`export.formatHints.${format}`)}
        options={FORMATS.map(value => ({
          value,
          title: t(`export.formats.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <ChipField
        label={t('export.period')}
        hint={
          period === 'year' &&
          t('export.yearHint', {dates: formatDateRange(ranges.year)})
        }
        options={Object.keys(ranges).map(value => ({
          value,
          title: t(`export.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'month' && (
        <MonthSwitcher date={monthDate} onChange={setMonthDate} />
      )}
      <ChipField
        label={t('settings.language')}
        options={LANGUAGES.map(value => ({
          value,
          title: t(`languages.${value}`),
        }))}
        value={language}
        onChange={setLanguage}
      />
      <SwitchRow
        icon="note-text-outline"
        title={t('export.includeNotes')}
        value={includesNotes}
        onChange={setIncludesNotes}
      />
    </Sheet>
  );
}
