export { NewExpenseScreen as default } from '../../screens/expense-form/new-expense-screen';
