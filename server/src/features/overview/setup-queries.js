/** Returns which of the things that a first install needs exist. */
export async function getSetupProgress(client) {
  const { rows } = await client.query(
    `SELECT
       EXISTS (SELECT FROM guide_versions) AS "hasGuide",
       EXISTS (SELECT FROM template_versions) AS "hasSurveys",
       EXISTS (SELECT FROM accounts WHERE role = 'technician' AND is_active) AS "hasTechnician",
       EXISTS (SELECT FROM registry_serials) AS "hasSerials",
       EXISTS (SELECT FROM installs) AS "hasInstalls"`,
  );
  return rows[0];
}
