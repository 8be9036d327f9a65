import Card from "../Card";
import ListCard from "../ListCard";
import Section from "../Section";
import TokenRow from "../staff/TokenRow";
import TokenStatusBadge from "../staff/TokenStatusBadge";
import Text from "../Text";

export default function CalledTokenList({ tokens }) {
  return (
    <Section title="Called now">
      {tokens.length === 0 ? (
        <Card>
          <Text tone="muted">No one is at a counter. Called tokens appear here.</Text>
        </Card>
      ) : (
        <ListCard>
          {tokens.map((token) => (
            <TokenRow
              key={token.id}
              token={token}
              title={token.counterName}
              subtitle={token.staffName}
              trailing={<TokenStatusBadge status={token.status} />}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
