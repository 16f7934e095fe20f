export const clubFields = club => `
  ${club}.id, ${club}.code, ${club}.name, ${club}.timezone, ${club}.language,
  ${club}.is_demo as "isDemo", ${club}.fiscal_year_start_month as "fiscalYearStartMonth",
  ${club}.chairs_manage as "chairsManage",
  ${club}.makeup_window_days as "makeupWindowDays",
  ${club}.exempt_count_when_present as "exemptCountWhenPresent",
  ${club}.office_email as "officeEmail", ${club}.office_phone as "officePhone",
  ${club}.office_fax as "officeFax"`;

/**
 * Makes changes that must see the whole club take turns, until the transaction
 * ends. Returns the club as it then stands.
 */
export const lockClub = db =>
  db.one(
    `select ${clubFields('c')} from clubs c where c.id = $club for no key update`,
  );

export const saveClubSettings = (db, settings) =>
  db.one(
    `update clubs c set name = $name, language = $language,
       fiscal_year_start_month = $fiscalYearStartMonth,
       chairs_manage = $chairsManage,
       makeup_window_days = $makeupWindowDays,
       exempt_count_when_present = $exemptCountWhenPresent,
       office_email = $officeEmail, office_phone = $officePhone, office_fax = $officeFax
     where c.id = $club returning ${clubFields('c')}`,
    settings,
  );
