const REFRESH_INTERVAL_MS = 1_500;
const expertSelect = document.querySelector('#expert');

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createControl(name, schema) {
  if (schema.optionSource) {
    const select = createElement('select', { name, required: true });
    Object.assign(select.dataset, { optionSource: schema.optionSource, chosenValue: schema.default ?? '' });
    return select;
  }
  if (schema.enum) {
    return createElement(
      'select',
      { name },
      ...schema.enum.map((value) => new Option(value, value, false, value === schema.default)),
    );
  }
  if (schema.type === 'boolean')
    return createElement('input', { name, type: 'checkbox', checked: schema.default });
  return createElement('input', {
    name,
    type: schema.type === 'string' ? 'text' : 'number',
    step: 'any',
    required: schema.default === undefined,
    value: schema.default ?? '',
  });
}

function createField(name, schema) {
  const words = name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return createElement(
    'label',
    {},
    schema.title ?? words[0].toUpperCase() + words.slice(1),
    createControl(name, schema),
  );
}

function getControlValue(control) {
  if (control.type === 'checkbox') return control.checked;
  if (control.value === '') return undefined;
  return control.type === 'number' ? control.valueAsNumber : control.value;
}

/** Returns the result as text. A refusal rejects with its error code and message. */
async function runAction(name, input) {
  const response = await fetch(`control/actions/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ expertId: expertSelect.value, ...input }),
  });
  const body = await response.json();
  if (!response.ok) throw new Error(['Refused', body.errorCode, body.message].filter(Boolean).join(': '));
  return body === null ? 'Done' : JSON.stringify(body, null, 1);
}

function createForm({ name, title, schema }) {
  const fields = Object.entries(schema.properties).filter(([fieldName]) => fieldName !== 'expertId');
  const button = createElement('button', {}, title);
  const output = createElement('output', {});
  const form = createElement('form', {}, ...fields.map((field) => createField(...field)), button, output);

  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    button.disabled = true;
    const input = Object.fromEntries(
      fields.map(([fieldName]) => [fieldName, getControlValue(form.elements[fieldName])]),
    );
    try {
      output.value = '';
      const resultText = await runAction(name, input);
      // The next action needs the record that this one created.
      await refreshState();
      Object.assign(output, { value: resultText, className: '' });
    } catch (error) {
      Object.assign(output, { value: error.message, className: 'failed' });
    }
    button.disabled = false;
  });
  return form;
}

/** Replaces the children only when `items` changed, so a refresh keeps an open list or a text selection. */
function renderItems(element, items, createChild) {
  const serializedItems = JSON.stringify(items);
  if (element.dataset.items === serializedItems) return;
  element.dataset.items = serializedItems;
  element.replaceChildren(...items.map(createChild));
}

async function refreshState() {
  const expertId = expertSelect.value;
  const response = await fetch(`control/state?${new URLSearchParams({ expertId })}`);
  const { fieldOptions, sentMessages } = await response.json();
  // Another expert was chosen during the request.
  if (expertSelect.value !== expertId) return;

  for (const select of document.querySelectorAll('[data-option-source]')) {
    const { optionSource, chosenValue } = select.dataset;
    renderItems(
      select,
      fieldOptions[optionSource],
      ({ label, value }) => new Option(label, value, false, value === chosenValue),
    );
  }
  renderItems(document.querySelector('#messages'), sentMessages, ({ to, text, sentAt }) =>
    createElement(
      'li',
      {},
      createElement('small', {}, `${to} · ${new Date(sentAt).toLocaleTimeString()}`),
      text,
    ),
  );
  renderItems(document.querySelector('#transfers'), fieldOptions.Transfer, ({ label }) =>
    createElement('li', {}, label),
  );
  // A sign-in changes the first expert, and the other lists must follow.
  if (expertSelect.value !== expertId) await refreshState();
}

// A list follows its first record until the developer chooses one.
document.addEventListener('change', ({ target }) => (target.dataset.chosenValue = target.value));
expertSelect.addEventListener('change', refreshState);

const forms = await (await fetch('control/actions')).json();
for (const [section, sectionForms] of Map.groupBy(forms, (form) => form.section)) {
  const id = section.toLowerCase().replace(/\W+/g, '-');
  document.querySelector('#section-links').append(createElement('a', { href: `#${id}` }, section));
  document
    .querySelector('#sections')
    .append(
      createElement('h2', { id }, section),
      createElement('div', { className: 'forms' }, ...sectionForms.map(createForm)),
    );
}
await refreshState();
setInterval(refreshState, REFRESH_INTERVAL_MS);
