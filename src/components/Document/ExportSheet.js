import {useWatch} from 'react-hook-form';
import Chip from '~components/Common/Chip';
import Column from '~components/Common/Column';
import ConfirmSheet from '~components/Common/ConfirmSheet';
import OptionRow from '~components/Common/OptionRow';
import Row from '~components/Common/Row';
import DateField from '~components/Form/DateField';
import Field from '~components/Form/Field';
import {useAdapters} from '~context/AdaptersContext';
import {useToday} from '~context/SessionContext';
import {useToast} from '~context/ToastContext';
import {getPeriod} from '~domain/dates';
import {exportSchema} from '~domain/schemas/documents';
import {useApiForm} from '~hooks/useApiForm';
import {useInvoiceExport} from '~hooks/useDocuments';
import {listPeriodPresets} from '~utils/periods';

const FORMATS = [
  {
    value: 'zip',
    icon: 'folder-zip-outline',
    label: 'PDFs and spreadsheet (ZIP)',
    description: 'Every invoice as a PDF, with the CSV',
  },
  {
    value: 'csv',
    icon: 'file-table-outline',
    label: 'Spreadsheet only (CSV)',
    description: 'One row per invoice line, for bookkeeping',
  },
];

const PeriodChips = ({form}) => {
  const {format, from, to} = useWatch({control: form.control});
  return (
    <Row isWrapping role="radiogroup" aria-label="Period">
      {listPeriodPresets(useToday()).map(({label, ...period}) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={period.from === from && period.to === to}
          onPress={() => form.reset({format, ...period})}
        />
      ))}
    </Row>
  );
};

/**
 * Downloads all invoices issued in a period, as a ZIP or a CSV.
 *
 * Props: from and to (the initial period; this year by default), onClose.
 */
const ExportSheet = ({from, to, onClose}) => {
  const {files} = useAdapters();
  const showToast = useToast();
  const today = useToday();
  const form = useApiForm({
    schema: exportSchema,
    mutation: useInvoiceExport(),
    defaultValues: {
      format: 'zip',
      from: from ?? getPeriod(to ?? today, 'year').from,
      to: to ?? getPeriod(today, 'year').to,
    },
    // iOS presents the share sheet from this sheet, so this one closes last.
    onSuccess: file =>
      files.saveFile(file).then(
        () => onClose(),
        () =>
          showToast({tone: 'danger', message: 'The file could not be saved.'}),
      ),
  });
  return (
    <ConfirmSheet
      title="Download all"
      confirmLabel="Download"
      isPending={form.isPending}
      onConfirm={form.submit}
      onClose={onClose}>
      <PeriodChips form={form} />
      <Row align="flex-start">
        <DateField form={form} name="from" label="Issued from" isFlexible />
        <DateField form={form} name="to" label="Issued until" isFlexible />
      </Row>
      <Field form={form} name="format" label="Format">
        {({value, onChange}) => (
          <Column role="radiogroup" aria-label="Format">
            {FORMATS.map(({value: format, ...option}) => (
              <OptionRow
                key={format}
                {...option}
                isSelected={format === value}
                onPress={() => onChange(format)}
              />
            ))}
          </Column>
        )}
      </Field>
    </ConfirmSheet>
  );
};

export default ExportSheet;
