/* global document, FormData, Option, fetch, setInterval */
const REFRESH_INTERVAL_MS = 1000;

const getElement = (id) => document.getElementById(id);
const formatEuros = (cents) => `${(cents / 100).toFixed(2)} €`;
let overview = {};

async function sendRequest(method, path, body, contentType = 'application/json') {
  const response = await fetch(path, {
    method,
    headers: { 'content-type': contentType },
    body: contentType === 'application/json' ? JSON.stringify(body) : body,
  });
  if (!response.ok) throw new Error((await response.json()).message);
}

function renderList(id, rows) {
  const items = rows.map(([title, text]) => {
    const item = document.createElement('li');
    item.append(Object.assign(document.createElement('strong'), { textContent: title }), text);
    return item;
  });
  getElement(id).replaceChildren(...items);
}

function renderOptions(name, options) {
  for (const select of document.querySelectorAll(`[data-options="${name}"]`)) {
    // A new first option is a new top-up, which is the one to credit next.
    const selectedValue = options[0]?.[0] === select.options[0]?.value ? select.value : undefined;
    select.replaceChildren(...options.map(([value, text]) => new Option(text, value, false, value === selectedValue)));
  }
}

function renderOverview({ logins, companies, topUps, emails, pushes }) {
  const codeEmail = emails.find(({ text }) => /\b\d{6}\b/.test(text));
  getElement('code').textContent = codeEmail?.text.match(/\b\d{6}\b/)[0] ?? '––––––';
  getElement('code-recipient').textContent = codeEmail?.to ?? 'Ask for a code in the app.';
  renderList(
    'logins',
    logins.map(({ email, description }) => [email, description]),
  );
  renderList(
    'emails',
    emails.map(({ to, subject, text }) => [`${to}: ${subject}`, text]),
  );
  renderList(
    'pushes',
    pushes.map(({ title, body }) => [title, body]),
  );

  const describeCompany = ({ name, balanceCents }) => `${name} (${formatEuros(balanceCents)})`;
  renderOptions(
    'peppolIds',
    companies.map((company) => [company.peppolId, describeCompany(company)]),
  );
  renderOptions(
    'companyIds',
    companies.map((company) => [company.id, describeCompany(company)]),
  );
  renderOptions(
    'topUps',
    topUps.map(({ variableSymbol, amountCents, status }) => [
      variableSymbol,
      `${variableSymbol}, ${formatEuros(amountCents)}, ${status}`,
    ]),
  );
}

async function refreshOverview() {
  const response = await fetch('overview').catch(() => null);
  if (!response?.ok) return;
  const nextOverview = await response.json();
  if (JSON.stringify(nextOverview) === JSON.stringify(overview)) return;
  overview = nextOverview;
  renderOverview(overview);
}

async function reportOutcome(request) {
  getElement('status').textContent = 'Working…';
  getElement('status').textContent = await request.then(
    () => 'Done.',
    (error) => error.message,
  );
}

function handleSubmit(formId, submit) {
  getElement(formId).addEventListener('submit', (event) => {
    event.preventDefault();
    reportOutcome(submit(Object.fromEntries(new FormData(event.target))));
  });
}

const getReceiverQuery = () => `?receiver=${getElement('send-sample').elements.receiver.value}`;

handleSubmit('send-sample', () => sendRequest('POST', `sample-documents${getReceiverQuery()}`, {}));
handleSubmit('send-file', ({ file }) => sendRequest('POST', `documents${getReceiverQuery()}`, file, 'application/xml'));
handleSubmit('participant', (participant) => sendRequest('POST', 'participants', participant));
handleSubmit('balance', ({ companyId, euros }) =>
  sendRequest('PUT', `companies/${companyId}/balance`, { balanceCents: Math.round(euros * 100) }),
);
handleSubmit('credit', ({ variableSymbol }) => {
  const { amountCents } = overview.topUps.find((topUp) => topUp.variableSymbol === variableSymbol);
  return sendRequest('POST', 'bank-credits', { variableSymbol, amountCents });
});
handleSubmit('reminder', ({ companyId }) => sendRequest('POST', 'reminders', { companyId }));
getElement('reset').addEventListener('click', () => reportOutcome(sendRequest('POST', 'reset', {})));

refreshOverview();
setInterval(refreshOverview, REFRESH_INTERVAL_MS);
