/** Returns the keys of the images in every published version and both drafts. */
export async function getUsedImageKeys(client) {
  const { rows } = await client.query(
    `SELECT json_array_elements(images) ->> 'key' AS key
     FROM (SELECT images FROM guide_versions UNION ALL SELECT content -> 'images' FROM drafts) AS guides
     UNION
     SELECT json_array_elements(steps) -> 'examplePhoto' ->> 'key'
     FROM (SELECT steps FROM template_versions UNION ALL SELECT content -> 'steps' FROM drafts) AS surveys`,
  );
  return new Set(rows.map(({ key }) => key));
}
