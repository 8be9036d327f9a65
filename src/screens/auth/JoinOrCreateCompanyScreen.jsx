import { useState } from "react";
import CreateCompanyForm from "../../components/auth/CreateCompanyForm";
import JoinCompanyForm from "../../components/auth/JoinCompanyForm";
import ErrorState from "../../components/ErrorState";
import HeaderAction from "../../components/HeaderAction";
import LoadingState from "../../components/LoadingState";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import { useAction } from "../../hooks/useAction";
import { useOwnInvites } from "../../hooks/useOwnInvites";
import { useSession, useSignOut } from "../../hooks/useSession";
import { getErrorMessage } from "../../lib/errorMessages";

function InviteNotice({ invites, onCheckInvites }) {
  const expiredInvite = invites.find(({ isExpired }) => isExpired);
  if (expiredInvite && invites.every(({ isExpired }) => isExpired)) {
    return (
      <Notice
        tone="warning"
        title={`Invite from ${expiredInvite.companyName}`}
        message={getErrorMessage({ reason: "INVITE_EXPIRED" })}
        actionLabel="Check for invites"
        onAction={onCheckInvites}
      />
    );
  }
  return (
    <Notice
      message="Joining a team? Ask its admin to invite this email."
      actionLabel="Check for invites"
      onAction={onCheckInvites}
    />
  );
}

export default function JoinOrCreateCompanyScreen() {
  const { user } = useSession();
  const { run: signOut } = useAction(useSignOut());
  const { invites, isLoading, error, retryLoad } = useOwnInvites();
  const [isCreatingCompany, setIsCreatingCompany] = useState(false);
  const validInvites = invites.filter(({ isExpired }) => !isExpired);
  const screenProps = { subtitle: user.email, headerAction: <HeaderAction label="Sign out" onPress={signOut} /> };

  function checkInvites() {
    setIsCreatingCompany(false);
    retryLoad();
  }

  if (isLoading || error) {
    return (
      <Screen title="Welcome" {...screenProps}>
        {error ? <ErrorState error={error} onRetry={retryLoad} /> : <LoadingState label="Checking for invites…" />}
      </Screen>
    );
  }
  if (validInvites.length > 0 && !isCreatingCompany) {
    return (
      <JoinCompanyForm
        invites={validInvites}
        screenProps={screenProps}
        onCreateCompany={() => setIsCreatingCompany(true)}
      />
    );
  }
  return (
    <CreateCompanyForm
      notice={<InviteNotice invites={invites} onCheckInvites={checkInvites} />}
      screenProps={screenProps}
    />
  );
}
