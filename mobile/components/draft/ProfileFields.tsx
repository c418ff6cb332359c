import { LIMITS, SECTOR_LABELS, SECTORS, STAGE_LABELS, STAGES } from '@founder-video/contract';
import { Chips, CountryPicker, DateField, Field, TextField } from '@/components/ui';
import type { ProfileDraft } from '@/hooks/useProfileDraft';
import { PART_LABELS } from '@/utils/profileDraft';
import { RowsEditor } from './RowsEditor';

export interface FieldsProps {
  draft: ProfileDraft;
  errorAt: (path: string) => string | undefined;
}

export const SECTIONS = ['problem', 'solution', 'product', 'market', 'traction'] as const;

const textProps = (
  { draft, errorAt }: FieldsProps,
  part: 'name' | 'tagline' | (typeof SECTIONS)[number],
) => ({
  label: PART_LABELS[part],
  value: draft.values[part],
  error: errorAt(part),
  onChangeText: (text: string) => draft.change(part, text),
});

function listProps<P extends 'milestones' | 'team' | 'faqs'>(
  { draft, errorAt }: FieldsProps,
  part: P,
) {
  return {
    rows: draft.values[part],
    limit: LIMITS.profileListItems,
    onChange: (rows: ProfileDraft['values'][P]) => draft.change(part, rows),
    errorAt: (path: string) => errorAt(`${part}.${path}`),
  };
}

export function BasicFields(props: FieldsProps) {
  const { values, change } = props.draft;
  return (
    <>
      <TextField {...textProps(props, 'name')} limit={LIMITS.startupName} />
      <TextField {...textProps(props, 'tagline')} limit={LIMITS.tagline} />
      <Field label="Sector">
        <Chips
          label="Sector"
          options={SECTORS.map((value) => ({ value, label: SECTOR_LABELS[value] }))}
          value={values.sector}
          onChange={(sector) => sector && change('sector', sector)}
        />
      </Field>
      <Field label="Stage">
        <Chips
          label="Stage"
          options={STAGES.map((value) => ({ value, label: STAGE_LABELS[value] }))}
          value={values.stage}
          onChange={(stage) => stage && change('stage', stage)}
        />
      </Field>
      <CountryPicker
        label="Country"
        value={values.country}
        onChange={(country) => change('country', country)}
      />
    </>
  );
}

export function SectionFields(props: FieldsProps) {
  return SECTIONS.map((part) => (
    <TextField
      key={part}
      {...textProps(props, part)}
      limit={LIMITS.section}
      multiline
      numberOfLines={7}
    />
  ));
}

export function MilestoneFields(props: FieldsProps) {
  return (
    <RowsEditor
      noun="milestone"
      blank={{ date: '', title: '' }}
      {...listProps(props, 'milestones')}
    >
      {(bind) => (
        <>
          <DateField label="Date" {...bind('date')} onChange={bind('date').onChangeText} />
          <TextField label="Title" {...bind('title')} />
        </>
      )}
    </RowsEditor>
  );
}

export function TeamFields(props: FieldsProps) {
  return (
    <RowsEditor
      noun="team member"
      movable
      blank={{ name: '', role: '' }}
      {...listProps(props, 'team')}
    >
      {(bind) => (
        <>
          <TextField label="Name" autoCapitalize="words" {...bind('name')} />
          <TextField label="Role" {...bind('role')} />
        </>
      )}
    </RowsEditor>
  );
}

export function FaqFields(props: FieldsProps) {
  return (
    <RowsEditor
      noun="question"
      movable
      blank={{ question: '', answer: '' }}
      {...listProps(props, 'faqs')}
    >
      {(bind) => (
        <>
          <TextField label="Question" {...bind('question')} />
          <TextField label="Answer" multiline {...bind('answer')} />
        </>
      )}
    </RowsEditor>
  );
}
