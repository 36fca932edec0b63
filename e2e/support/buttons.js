export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: true});

export const pressButton = (page, name) => getButton(page, name).click();
