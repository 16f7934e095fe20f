export const CLUB_FIELDS = `
  c.id, c.code, c.name, c.timezone, c.language, c.is_demo as "isDemo",
  c.fiscal_year_start_month as "fiscalYearStartMonth",
  c.chairs_manage as "chairsManage",
  c.makeup_window_days as "makeupWindowDays",
  c.exempt_count_when_present as "exemptCountWhenPresent",
  c.office_email as "officeEmail", c.office_phone as "officePhone"`;

/**
 * Makes changes that must see the whole club take turns, until the transaction
 * ends. Returns the club as it then stands.
 */
export const lockClub = db =>
  db.one(
    `select ${CLUB_FIELDS} from clubs c where c.id = $club for no key update`,
  );

export const saveClubSettings = (db, settings) =>
  db.one(
    `update clubs c set name = $name, language = $language,
       fiscal_year_start_month = $fiscalYearStartMonth,
       chairs_manage = $chairsManage,
       makeup_window_days = $makeupWindowDays,
       exempt_count_when_present = $exemptCountWhenPresent,
       office_email = $officeEmail, office_phone = $officePhone
     where c.id = $club returning ${CLUB_FIELDS}`,
    settings,
  );
