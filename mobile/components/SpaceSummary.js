import SpaceBadge, { canFitOnBadge } from './SpaceBadge';
import Summary from './Summary';

/** A Summary of a space. A label that is too long for the badge shows in full as its heading. */
export default function SpaceSummary({ label, ...props }) {
  return (
    <Summary
      leading={<SpaceBadge label={label} />}
      heading={canFitOnBadge(label) ? null : label}
      {...props}
    />
  );
}
