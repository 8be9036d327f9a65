import { useState } from "react";
import { useToast } from "react-native-toast-notifications";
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

function InviteNotice({ invites, isChecking, onCheckInvites }) {
  const actionProps = { actionLabel: isChecking ? "Checking…" : "Check for invites", onAction: onCheckInvites };
  if (invites.length > 0 && invites.every(({ isExpired }) => isExpired)) {
    return (
      <Notice
        tone="warning"
        title={`Invite from ${invites[0].companyName}`}
        message={getErrorMessage({ reason: "INVITE_EXPIRED" })}
        {...actionProps}
      />
    );
  }
  return <Notice message="Joining a team? Ask its admin to invite this email." {...actionProps} />;
}

export default function JoinOrCreateCompanyScreen() {
  const { user } = useSession();
  const toast = useToast();
  const { run: signOut } = useAction(useSignOut());
  const { invites, isLoading, error, retryLoad, refreshInvites } = useOwnInvites();
  const [isCreatingCompany, setIsCreatingCompany] = useState(false);
  const validInvites = invites.filter(({ isExpired }) => !isExpired);
  const screenProps = { subtitle: user.email, headerAction: <HeaderAction label="Sign out" onPress={signOut} /> };

  const { run: checkInvites, isPending: isChecking } = useAction(async () => {
    const latestInvites = await refreshInvites();
    setIsCreatingCompany(false);
    if (latestInvites.every(({ isExpired }) => isExpired)) toast.show("No new invite yet.");
  });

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
      notice={<InviteNotice invites={invites} isChecking={isChecking} onCheckInvites={checkInvites} />}
      screenProps={screenProps}
    />
  );
}
