import { ListGroup } from '../ListRow';
import { ToggleRow } from '../ToggleRow';

function listToggles(member) {
  return [
    { name: 'showOnLeaderboard', title: 'Show on leaderboard', hint: 'Off: you appear as “Incognito”' },
    { name: 'showRealName', title: 'Show real name', hint: `Off: your display name, ${member.displayName}` },
    {
      name: 'showPhoto',
      title: 'Show photo',
      hint: member.photoUrl ? 'Next to your name' : 'Once you add one in your profile',
    },
    {
      name: 'showMetricsOnScreen',
      title: 'Show metrics on studio screen',
      hint: 'Power, cadence and heart rate',
    },
  ];
}

/** A switch moves only when the server has confirmed the change, so it never claims more privacy than applies. */
export function PrivacyToggles({ member, privacy, pendingChanges, onChange }) {
  const getSubtitle = (name, hint) => (pendingChanges?.[name] === undefined ? hint : 'Applying…');
  return (
    <>
      <ListGroup>
        <ToggleRow
          title="Incognito"
          subtitle={getSubtitle('incognito', 'Only your rank and energy show')}
          value={privacy.incognito}
          onValueChange={(incognito) => onChange({ incognito })}
        />
      </ListGroup>
      <ListGroup>
        {listToggles(member).map(({ name, title, hint }) => (
          <ToggleRow
            key={name}
            title={title}
            subtitle={getSubtitle(name, hint)}
            value={!privacy.incognito && privacy[name]}
            disabled={privacy.incognito}
            onValueChange={(value) => onChange({ [name]: value })}
          />
        ))}
      </ListGroup>
    </>
  );
}
