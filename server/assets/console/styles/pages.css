/* Sign-in, history and support. */
.auth {
  display: grid;
  grid-template-columns: min(440px, 100%);
  place-content: center;
  justify-items: center;
  gap: 28px;
  min-height: 100vh;
  padding: 24px;
  background: radial-gradient(60% 50% at 50% 0, var(--selected), transparent);
}

.auth-card {
  display: grid;
  gap: 12px;
  width: 100%;
  padding: 32px;
  border-radius: 20px;
}

.auth-card form {
  display: grid;
  gap: 8px;
  margin-top: 12px;
}

.auth-card .button {
  min-height: 56px;
  margin-top: 8px;
}

.field-code {
  font-size: 26px;
  font-weight: 800;
  letter-spacing: 0.3em;
}

.form-error {
  color: var(--red);
  font-weight: 700;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1400px;
  height: 100%;
  margin: 0 auto;
  overflow-y: auto;
}

.page-fill {
  flex: 1;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table th {
  font-weight: inherit;
  text-align: left;
  white-space: nowrap;
}

.table :is(th, td) {
  padding: 12px;
}

.table tbody tr {
  position: relative;
}

.table tbody tr:hover {
  background: var(--selected);
}

/* Makes the whole row a link. */
.table a::after {
  content: "";
  position: absolute;
  inset: 0;
}

.support {
  display: grid;
  grid-template: minmax(0, 1fr) / clamp(272px, 28vw, 400px) minmax(0, 1fr);
  gap: calc(2 * var(--gap));
  max-width: 1400px;
  height: 100%;
  margin: 0 auto;
}

.message {
  gap: 24px;
  padding: 32px;
  line-height: 24px;
}

.message h2 {
  font-size: 26px;
  line-height: 30px;
}

.message-answer {
  padding: 20px;
  border-radius: 12px;
  background: var(--page);
}

.message-form {
  display: grid;
  gap: 8px;
}

.message-form .button {
  justify-self: end;
  width: 260px;
}

@media (max-width: 799px) {
  .support {
    grid-template: auto / minmax(0, 1fr);
  }
}
