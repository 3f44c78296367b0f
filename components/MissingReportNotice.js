import Notice from './Notice';

/** For a red status whose recall record was unreadable or never written. */
export default function MissingReportNotice() {
  return (
    <Notice
      tone="red"
      title="The report isn’t on this phone"
      message="An earlier check found a recall. Check again to load its report."
    />
  );
}
